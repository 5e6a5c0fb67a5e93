import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { ABSENT_TEXT, type InputRowSection } from './compareInputs';
import { ComparisonRow } from './ComparisonRow';
import { useColumnFit } from './useColumnFit';

/** The width of "S$20,000,000" at the label size, which no word of a value exceeds. */
const WIDEST_WORD_WIDTH = 93;

function InputCell({
  text,
  isMarked,
  columnCount,
}: {
  text: string;
  isMarked: boolean;
  columnCount: number;
}) {
  const { maxFontSizeMultiplier } = useColumnFit(columnCount, WIDEST_WORD_WIDTH);
  return (
    <View className={`-mx-1 rounded-md px-1 py-0.5 ${isMarked ? 'bg-warning-subtle' : 'bg-transparent'}`}>
      <Text
        size="label"
        weight={isMarked ? 'semibold' : 'medium'}
        color={text === ABSENT_TEXT ? 'secondary' : 'primary'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {text}
      </Text>
    </View>
  );
}

/** Marks each value that differs from the first column. */
export function DifferingInputsCard({ sections, names }: { sections: InputRowSection[]; names: string[] }) {
  return (
    <Card className="px-4 pb-1">
      <Text role="heading" size="heading" weight="semibold" className="pb-0.5 pt-3.5">
        Inputs that differ
      </Text>
      {sections.length === 0 ? (
        <Text color="secondary" className="pb-3">
          None. These profiles have the same inputs.
        </Text>
      ) : (
        <Text size="label" color="secondary" className="pb-1">
          Compared with the first column
        </Text>
      )}
      {sections.map(({ title, rows }) => (
        <View key={title}>
          <Text role="heading" size="label" weight="semibold" className="py-2">
            {title}
          </Text>
          {rows.map(({ label, texts }) => (
            <ComparisonRow
              key={label}
              label={label}
              spokenCells={texts.map(
                (text, index) => `${names[index]}, ${text === ABSENT_TEXT ? 'none' : text}`,
              )}
              cells={texts.map((text, index) => (
                <InputCell
                  key={index}
                  text={text}
                  isMarked={text !== texts[0] && text !== ABSENT_TEXT}
                  columnCount={texts.length}
                />
              ))}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}
