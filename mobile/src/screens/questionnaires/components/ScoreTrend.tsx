import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Circle, G, Polyline, Svg, Text as SvgText } from "react-native-svg";
import type { Schemas } from "../../../api/types";
import { SCORE_BAND_TONES } from "../../../components/questionnaires/ScoreBandBadge";
import {
  colors,
  Column,
  Divider,
  Row,
  Text,
  typography,
  useIsLargeText,
} from "../../../design-system";
import { useFormatters } from "../../../i18n/useFormatters";

/** The number of date labels that fit on a 320 px screen. */
const MAX_POINT_COUNT = 5;
const MAX_LARGE_TEXT_POINT_COUNT = 3;
/** SVG text ignores the system's font scale. */
const LARGE_SCORE_FONT_SIZE = 17;
const CHART_HEIGHT = 104;
/** The y coordinate of a score of 100; the space above it holds the score's label. */
const PLOT_TOP = 26;
const PLOT_HEIGHT = 72;

/** `results` is newest first. */
export function ScoreTrend({
  results,
}: {
  results: Schemas["QuestionnaireResult"][];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [width, setWidth] = useState(0);
  const isLargeText = useIsLargeText();
  const maxPointCount = isLargeText ? MAX_LARGE_TEXT_POINT_COUNT : MAX_POINT_COUNT;
  const plottedResults = results.slice(0, maxPointCount).reverse();
  const points = plottedResults.map((result, index) => ({
    ...result,
    day: formatDate(result.takenAt, "d MMM"),
    x: (width * (index + 0.5)) / plottedResults.length,
    y: PLOT_TOP + PLOT_HEIGHT * (1 - result.score / 100),
  }));
  const description = points
    .map(({ day, score }) => t("questionnaires.result.trendPoint", { day, score }))
    .join(", ");

  return (
    <Column gap="sm" accessible role="img" aria-label={description}>
      <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
            fill="none"
            stroke={colors.info}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {points.map(({ id, x, y, score, band }) => (
            <G key={id}>
              <Circle cx={x} cy={y} r={5.5} fill={colors[SCORE_BAND_TONES[band]]} />
              <SvgText
                x={x}
                y={y - 13}
                textAnchor="middle"
                fill={colors.primary}
                fontFamily={typography.small.fontFamily}
                fontSize={isLargeText ? LARGE_SCORE_FONT_SIZE : typography.small.fontSize}
              >
                {score}
              </SvgText>
            </G>
          ))}
        </Svg>
      </View>
      <Divider />
      <Row align="flex-start">
        {points.map(({ id, day }) => (
          <Text key={id} variant="small" tone="secondary" align="center" fill>
            {day}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
