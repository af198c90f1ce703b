import { formatMoney } from '@okolo/map-core/money';
import type { InterfaceLanguage } from '../../http/commonSchemas';
import type { Route } from '../../http/route';
import { defineSharePageRoute } from '../../web/sharePage';
import { findResume } from './resumeService';
import type { VacancySummary } from './vacancySchemas';
import { findVacancy } from './vacancyService';

// prettier-ignore
const LABELS = {
  en: {
    from: 'from', upTo: 'up to', hour: 'hour', day: 'day', month: 'month', present: 'now',
    fullTime: 'Full-time', partTime: 'Part-time', temporary: 'Temporary', closed: 'Closed',
  },
  ru: {
    from: 'от', upTo: 'до', hour: 'час', day: 'день', month: 'мес.', present: 'сейчас',
    fullTime: 'Полная занятость', partTime: 'Частичная занятость', temporary: 'Подработка', closed: 'Закрыта',
  },
};

function formatSalary(
  { minimum, maximum, currency, period }: VacancySummary['salary'],
  language: InterfaceLanguage,
): string | null {
  const labels = LABELS[language];
  const bounds = [
    minimum &&
      `${labels.from} ${formatMoney({ amount: minimum, currency }, language)}`,
    maximum &&
      `${labels.upTo} ${formatMoney({ amount: maximum, currency }, language)}`,
  ].filter(Boolean);
  return bounds.length > 0 ? `${bounds.join(' ')} / ${labels[period]}` : null;
}

export const jobPageRoutes: Route[] = [
  defineSharePageRoute({
    operationId: 'getVacancyPage',
    entityName: 'vacancy',
    async findContent(context, vacancyId, language) {
      const vacancy = await findVacancy(context, null, vacancyId);
      const labels = LABELS[language];
      return (
        vacancy && {
          ...vacancy,
          headline: formatSalary(vacancy.salary, language),
          facts: [
            vacancy.status === 'closed' && labels.closed,
            vacancy.businessName,
            labels[vacancy.employmentType],
            vacancy.address,
          ],
        }
      );
    },
  }),
  defineSharePageRoute({
    operationId: 'getResumePage',
    entityName: 'resume',
    async findContent(context, resumeId, language) {
      const resume = await findResume(context, null, resumeId);
      if (!resume) {
        return undefined;
      }
      const positions = resume.experience.map(
        ({ role, employer, startYear, endYear }) =>
          [
            role,
            employer,
            `${startYear}–${endYear ?? LABELS[language].present}`,
          ]
            .filter(Boolean)
            .join(' · '),
      );
      return {
        title: resume.person.displayName,
        headline: resume.title,
        facts: resume.skills,
        description: resume.summary,
        children: [
          ...positions,
          resume.contacts?.phone,
          resume.contacts?.email,
        ].map(
          text =>
            text && (
              <p class="tile" dir="auto">
                {text}
              </p>
            ),
        ),
      };
    },
  }),
];
