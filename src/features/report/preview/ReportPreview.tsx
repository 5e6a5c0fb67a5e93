import type { ComponentType, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { ExplanationBody, ExplanationHeading } from '../../../components/explanations/ExplanationSheet';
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

interface SectionProps {
  report: Report;
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-3 pt-6">
      <Text role="heading" size="heading" weight="bold" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

function ReportHeader({ report: { title, subtitle, dateLines, preparedByLines } }: SectionProps) {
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

function FirstPage({ report }: SectionProps) {
  return (
    <>
      <View className="gap-3">
        <ReportHeader report={report} />
        <SummaryPreview summary={report.summary} />
      </View>
      <Section title={SECTION_TITLES.funding}>
        <PaymentCard payment={report.totalPayment} />
        <Footnotes notes={[report.disclaimer]} />
      </Section>
    </>
  );
}

function AssumptionSections({ report: { inputGroups, ruleChanges } }: SectionProps) {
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
    </>
  );
}

function WorkingsSection({ report: { workings } }: SectionProps) {
  return (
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
  );
}

function ScheduleSection({ report: { stages, instalments, stageDatesNote } }: SectionProps) {
  return (
    <Section title={SECTION_TITLES.schedule}>
      <PaymentTimeline payments={instalments ? [...stages, instalments.payment] : stages} />
      <Footnotes notes={[stageDatesNote]} />
    </Section>
  );
}

function FundsFlowSection({ report: { fundsFlow, fundsNotes } }: SectionProps) {
  return (
    <Section title={SECTION_TITLES.fundsFlow}>
      <TableCard table={fundsFlow} />
      <Footnotes notes={fundsNotes} />
    </Section>
  );
}

function RepaymentSection({ report: { instalments } }: SectionProps) {
  if (!instalments) return null;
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

const SECTIONS: ComponentType<SectionProps>[] = [
  FirstPage,
  AssumptionSections,
  WorkingsSection,
  ScheduleSection,
  FundsFlowSection,
  RepaymentSection,
];

/** The report has several hundred rows, so the modal opens with one section and mounts the others in turn. */
export function ReportPreview({ report }: SectionProps) {
  return (
    <FlatList
      role="group"
      aria-label="Report preview"
      data={SECTIONS}
      renderItem={({ item: ReportSection }) => <ReportSection report={report} />}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      contentContainerClassName="px-4 pb-4"
    />
  );
}
