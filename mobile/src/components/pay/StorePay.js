import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodAdjustments } from '../payroll/PeriodAdjustments';
import { WorkbookButton } from '../payroll/WorkbookButton';
import { Section } from '../ui';
import { AllowanceWeeks } from './AllowanceWeeks';
import { PayHero } from './PayHero';
import { PayFootnotes, StatementNotices } from './PayNotes';
import { StatementBreakdown } from './StatementBreakdown';
import { WeeklyGrossChart } from './WeeklyGrossChart';

/** One store's pay for one period. A worker re-hired within it has a statement per membership. */
export function StorePay({ store }) {
  const { t } = useTranslation();
  const { statements } = store;

  function getTitle(titleKey, { startDate }) {
    const title = t(titleKey);
    return statements.length > 1 ? t('pay.employmentFrom', { title, date: startDate }) : title;
  }

  return (
    <>
      <PayHero earned={store.earned} expected={store.expected} />
      <PeriodAdjustments storeId={store.storeId} date={store.from} />
      {statements.map((statement) => (
        <Fragment key={statement.membershipId}>
          <StatementNotices statement={statement} period={store} />
          <StatementBreakdown title={getTitle('pay.breakdown', statement)} statement={statement} />
        </Fragment>
      ))}
      {store.expected.gross > 0 && <WeeklyGrossChart weeklyGross={store.weeklyGross} />}
      {statements.map((statement) => (
        <Section key={statement.membershipId} title={getTitle('pay.weeks.title', statement)}>
          <AllowanceWeeks weeks={statement.weeks} />
        </Section>
      ))}
      <WorkbookButton storeId={store.storeId} date={store.from} />
      <PayFootnotes store={store} />
    </>
  );
}
