import type { VNode } from 'preact';
import type { InterfaceLanguage } from '../../http/commonSchemas';
import { PageLayout } from '../../web/PageLayout';
import type { Certificate } from './schemas';

const LABELS = {
  en: {
    title: 'Certificate of completion',
    statement: 'has passed every assignment of',
    issuer: 'Issued by',
    date: 'Date',
    verified: 'This certificate is genuine',
    holder: 'Holder',
    assignments: 'Assignments passed',
    number: 'Certificate number',
    action: 'Open in Okolo',
  },
  ru: {
    title: 'Сертификат об окончании',
    statement: 'за выполнение всех заданий курса',
    issuer: 'Кем выдан',
    date: 'Дата',
    verified: 'Сертификат подлинный',
    holder: 'Владелец',
    assignments: 'Зачтено заданий',
    number: 'Номер сертификата',
    action: 'Открыть в Okolo',
  },
};

const STYLES = `
.certificate { gap: 10px; padding: 44px 32px 36px; outline: 1px solid #ff8f6b; outline-offset: -10px; print-color-adjust: exact; }
.certificate .kicker { margin: 10px 0; color: #ffa98c; font-size: 13px; font-weight: 600; letter-spacing: 0.12em; text-transform: uppercase; }
.certificate h2 { font-size: 20px; line-height: 26px; }
.certificate dl { display: grid; grid-template-columns: 1fr 1fr; gap: 16px; width: 100%; margin-top: 16px; padding-top: 16px; border-top: 1px solid #fff3; }
.seal { display: grid; place-items: center; width: 64px; height: 64px; border-radius: 50%; background: #ff8f6b; color: #16203a; font-size: 30px; outline: 2px dotted #ff8f6b; outline-offset: 4px; }
.details { display: grid; gap: 12px; }
dd { font-weight: 600; }
@media print { .button { display: none; } }
`;

function Fact({
  label,
  children,
}: {
  label: string;
  children: VNode | string | number;
}): VNode {
  return (
    <div>
      <dt class="secondary">{label}</dt>
      <dd dir="auto">{children}</dd>
    </div>
  );
}

/** It has no link preview, which keeps it out of search engines: only the holder decides who sees it. */
export function CertificatePage({
  certificate,
  language,
}: {
  certificate: Certificate;
  language: InterfaceLanguage;
}): VNode {
  const labels = LABELS[language];
  const {
    id,
    holderName,
    holderUsername,
    courseTitle,
    issuerName,
    assignmentCount,
    issuedAt,
  } = certificate;
  return (
    <PageLayout
      language={language}
      title={`${holderName} · ${courseTitle}`}
      action={{ label: labels.action, appPath: `certificate/${id}` }}
      styles={STYLES}
    >
      <article class="hero certificate">
        <span class="seal" aria-hidden="true">
          ★
        </span>
        <p class="kicker">{labels.title}</p>
        <h1 dir="auto">{holderName}</h1>
        <p class="secondary">{labels.statement}</p>
        <h2 dir="auto">{courseTitle}</h2>
        <dl>
          <Fact label={labels.issuer}>{issuerName}</Fact>
          <Fact label={labels.date}>
            {issuedAt.toLocaleDateString(language, {
              dateStyle: 'long',
              timeZone: 'UTC',
            })}
          </Fact>
        </dl>
      </article>
      <section class="card">
        <h2>✓ {labels.verified}</h2>
        <dl class="details">
          <Fact label={labels.holder}>
            <a href={`/@${holderUsername}`}>@{holderUsername}</a>
          </Fact>
          <Fact label={labels.assignments}>{assignmentCount}</Fact>
          <Fact label={labels.number}>{id}</Fact>
        </dl>
      </section>
    </PageLayout>
  );
}
