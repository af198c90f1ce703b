import { defineSharePageRoute } from '../../web/sharePage';
import { findVisibleEvent } from './accessService';

const LABELS = {
  en: {
    locale: 'en-GB',
    cancelled: 'Cancelled',
    ended: 'Ended',
    going: 'Going',
  },
  ru: {
    locale: 'ru',
    cancelled: 'Отменено',
    ended: 'Завершилось',
    going: 'Идут',
  },
};

export const eventPageRoute = defineSharePageRoute({
  operationId: 'getEventPage',
  entityName: 'event',
  async findContent(context, eventId, language) {
    const event = await findVisibleEvent(context, null, eventId);
    if (!event) {
      return undefined;
    }
    const labels = LABELS[language];
    const timeFormat = new Intl.DateTimeFormat(labels.locale, {
      dateStyle: 'long',
      timeStyle: 'short',
      timeZone: event.timeZone,
    });
    return {
      title: event.title,
      headline: event.isCancelled
        ? labels.cancelled
        : timeFormat.formatRange(event.startsAt, event.endsAt),
      facts: [
        event.endsAt <= context.clock.now() && labels.ended,
        event.address,
        event.business?.name ?? event.creator?.displayName ?? null,
        event.goingCount > 0 && `${labels.going}: ${event.goingCount}`,
      ],
      description: event.description,
      media: event.cover ? [event.cover] : [],
    };
  },
});
