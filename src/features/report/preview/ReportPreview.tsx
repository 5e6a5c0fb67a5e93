import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ExplanationBody, ExplanationHeading } from '../../../components/explanations/ExplanationSheet';
import type { Instalments } from '../../../components/schedule/describeInstalments';
import { Footnotes } from '../../../components/schedule/Footnotes';
import { InstalmentCard } from '../../../components/schedule/InstalmentCard';
import { PaymentCard } from '../../../components/schedule/PaymentCard';
import { PaymentTimeline } from '../../../components/schedule/PaymentTimeline';
import { RepaymentChart } from '../../../components/schedule/RepaymentChart';
import { TableCard } from '../../../components/schedule/TableCard';
import { Card, Divider } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { REPORT_LABEL, SECTION_TITLES, type Report } from '../model/report';
import { SummaryPreview } from './SummaryPreview';
import { ValueCard } from './ValueCard';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-3 pt-3">
      <Text role="heading" size="heading" weight="bold" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

function Masthead({ report: { title, subtitle, dateLines, preparedByLines } }: { report: Report }) {
  return (
    <Card className="gap-0.5 p-4">
      <Text size="label" weight="semibold" color="secondary">
        {REPORT_LABEL}
      </Text>
      <Text role="heading" size="title" weight="bold">
        {title}
      </Text>
      <Text>{subtitle}</Text>
      <Text size="label" color="secondary">
        {dateLines.join('\n')}
      </Text>
      {preparedByLines.length > 0 && (
        <>
          <Divider className="my-2" />
          <Text size="label" color="secondary">
            Prepared by
          </Text>
          <Text size="label">{preparedByLines.join('\n')}</Text>
        </>
      )}
    </Card>
  );
}

function RepaymentSection({ instalments }: { instalments: Instalments }) {
  const { steps, rateRises, years, yearTable, yearNote } = instalments;
  return (
    <Section title={SECTION_TITLES.repayment}>
      <InstalmentCard instalments={instalments} />
      <TableCard {...rateRises} />
      {steps && <TableCard {...steps} />}
      <RepaymentChart years={years} />
      <TableCard table={yearTable} note={yearNote} />
    </Section>
  );
}

function DetailSections({ report }: { report: Report }) {
  const { inputGroups, ruleChanges, workings, stages, instalments } = report;
  return (
    <>
      <Section title={SECTION_TITLES.inputs}>
        {inputGroups.map((group) => (
          <ValueCard key={group.title} {...group} />
        ))}
      </Section>
      {ruleChanges.length > 0 && (
        <Section title={SECTION_TITLES.ruleChanges}>
          <ValueCard rows={ruleChanges} />
        </Section>
      )}
      <Section title={SECTION_TITLES.workings}>
        {workings.map((explanation) => (
          <Card key={explanation.title} className="gap-3 p-4">
            <View>
              <ExplanationHeading explanation={explanation} />
            </View>
            <ExplanationBody explanation={explanation} />
          </Card>
        ))}
      </Section>
      <Section title={SECTION_TITLES.schedule}>
        <PaymentTimeline payments={instalments ? [...stages, instalments.payment] : stages} />
        <Footnotes notes={[report.stageDatesNote]} />
      </Section>
      <Section title={SECTION_TITLES.fundsFlow}>
        <TableCard table={report.fundsFlow} />
        <Footnotes notes={report.fundsNotes} />
      </Section>
      {instalments && <RepaymentSection instalments={instalments} />}
    </>
  );
}

export function ReportPreview({ report }: { report: Report }) {
  // The details are several hundred rows below the first screen, so they render after the modal has opened.
  const hasOpened = useDeferredValue(true, false);
  return (
    <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
      <Masthead report={report} />
      <SummaryPreview summary={report.summary} />
      <Section title={SECTION_TITLES.funding}>
        <PaymentCard payment={report.totalPayment} />
      </Section>
      <Footnotes notes={[report.disclaimer]} />
      {hasOpened && <DetailSections report={report} />}
    </ScrollView>
  );
}
