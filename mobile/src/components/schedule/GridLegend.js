import { useTranslation } from 'react-i18next';
import { Row, Text } from '../ui';
import { CellSwatch } from './GridCells';

const LEGEND_KINDS = ['draft', 'solid', 'partial', 'unavailable'];

export function GridLegend() {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {LEGEND_KINDS.map((kind) => (
        <Row key={kind} gap="xs">
          <CellSwatch kind={kind} />
          <Text variant="caption" color="secondary">
            {t(`schedule.legend.${kind}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
