import { getBboxCenter, type Bbox, type LatLng } from '@okolo/map-core/geo';
import { useState } from 'react';
import { useSearch } from '../../../api/search';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

const TYPING_DELAY_MS = 120;

export interface SearchSession {
  text: string;
  /** The text that `results` was requested for. */
  query: string;
  center: LatLng;
  isOpenNow: boolean;
  area: Bbox | null;
  results: ReturnType<typeof useSearch>;
  setText(text: string): void;
  /** Sets the text and searches without the typing delay. */
  submitText(text: string): void;
  setIsOpenNow(isOpenNow: boolean): void;
  setArea(area: Bbox | null): void;
}

/** The typed text, the filters and their results. */
export function useSearchSession(
  initialCenter: LatLng,
  initialText = '',
): SearchSession {
  const [input, setInput] = useState({ text: initialText, isSubmitted: true });
  const [isOpenNow, setIsOpenNow] = useState(false);
  const [area, setArea] = useState<Bbox | null>(null);
  const [center, setCenter] = useState(initialCenter);
  const debouncedText = useDebouncedValue(input.text, TYPING_DELAY_MS);
  const query = (input.isSubmitted ? input.text : debouncedText).trim();
  const results = useSearch({
    query,
    center,
    isOpenNow,
    bbox: area ?? undefined,
  });

  return {
    text: input.text,
    query,
    center,
    isOpenNow,
    area,
    results,
    setText(text) {
      setInput({ text, isSubmitted: text.trim() === '' });
      setArea(null);
      if (text.trim() === '') {
        setIsOpenNow(false);
      }
    },
    submitText: text => setInput({ text, isSubmitted: true }),
    setIsOpenNow,
    setArea(nextArea) {
      setArea(nextArea);
      if (nextArea) {
        setCenter(getBboxCenter(nextArea));
      }
    },
  };
}
