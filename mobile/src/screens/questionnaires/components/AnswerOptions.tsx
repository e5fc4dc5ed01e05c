import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, Column, OptionTile, radii, Row } from "../../../design-system";

const SCALE = [
  { answer: 1, name: "never" },
  { answer: 2, name: "rarely" },
  { answer: 3, name: "sometimes" },
  { answer: 4, name: "often" },
  { answer: 5, name: "always" },
] as const;

/** Shows the strength of `answer` to users who read with difficulty. */
function LevelBars({ answer, isSelected }: { answer: number; isSelected: boolean }): ReactElement {
  const filledStyle = isSelected ? styles.selectedBar : styles.filledBar;
  return (
    <Row aria-hidden align="flex-end" style={styles.bars}>
      {SCALE.map(({ answer: level }) => (
        <View
          key={level}
          style={[styles.bar, { height: 4 + level * 4 }, level <= answer && filledStyle]}
        />
      ))}
    </Row>
  );
}

interface AnswerOptionsProps {
  label: string;
  value: number | undefined;
  onChange: (answer: number) => void;
}

export function AnswerOptions({ label, value, onChange }: AnswerOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {SCALE.map(({ answer, name }) => (
        <OptionTile
          key={answer}
          hasIndicator
          label={t(`questionnaires.answers.${name}`)}
          leading={<LevelBars answer={answer} isSelected={answer === value} />}
          isSelected={answer === value}
          onPress={() => onChange(answer)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 2.5, marginRight: 2 },
  bar: { width: 5, borderRadius: radii.full, backgroundColor: colors.borderStrong },
  filledBar: { backgroundColor: colors.primary },
  selectedBar: { backgroundColor: colors.accent },
});
