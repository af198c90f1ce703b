import { createWordConverter } from './rules';

/** BGN/PCGN without its apostrophes, as on Armenian street signs. */
export const convertArmenianToLatin = createWordConverter(
  'ա:a բ:b գ:g դ:d ե:e զ:z է:e ը:y թ:t ժ:zh ի:i լ:l խ:kh ծ:ts կ:k հ:h ձ:dz ղ:gh ճ:ch մ:m յ:y ն:n շ:sh ո:o չ:ch պ:p ջ:j ռ:r ս:s վ:v տ:t ր:r ց:ts ւ:v փ:p ք:k օ:o ֆ:f և:ev',
  [
    [/ու/g, 'u'],
    [/^([եև])/, 'y$1'],
    [/^ո(?!վ)/, 'vo'],
  ],
);

export const convertArmenianToCyrillic = createWordConverter(
  'ա:а բ:б գ:г դ:д ե:е զ:з է:э ը:ы թ:т ժ:ж ի:и լ:л խ:х ծ:ц կ:к հ:х ձ:дз ղ:х ճ:ч մ:м յ:й ն:н շ:ш ո:о չ:ч պ:п ջ:дж ռ:р ս:с վ:в տ:т ր:р ց:ц ւ:в փ:п ք:к օ:о ֆ:ф և:ев',
  [
    [/յու/g, 'ю'],
    [/ու/g, 'у'],
    [/յա/g, 'я'],
    [/յե/g, 'е'],
    [/^ո(?!վ)/, 'во'],
  ],
);
