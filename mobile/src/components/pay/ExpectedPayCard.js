import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useExpectedPay } from '../../api/pay';
import { useFormats } from '../../utils/useFormats';
import { Card, Column, Icon, IconSquare, QueryView, Row, Text } from '../ui';
import { EarnedBar } from './EarnedBar';

function PaySummaryCard({ stores, total: { earned, expected } }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const linkTo = useLinkTo();
  const caption =
    stores.length === 1
      ? t('pay.card.payDate', { date: stores[0].payDate })
      : t('pay.storeCount', { count: stores.length });
  return (
    <Card onPress={() => linkTo('/pay')}>
      <Row>
        <IconSquare name="wallet" tone="good" />
        <Column gap="xxs" grow>
          <Text variant="title">{t('pay.card.title')}</Text>
          {stores.length > 0 && (
            <Text variant="caption" color="secondary">
              {caption}
            </Text>
          )}
        </Column>
        <Icon name="chevron-forward" size={16} color="secondary" />
      </Row>
      <Column gap="xxs">
        <Text variant="figure">{formats.won(expected.net)}</Text>
        {expected.payable.gross > expected.gross && (
          <Text variant="caption" color="good">
            {t('pay.withLawAdditions', { amount: expected.payable.net })}
          </Text>
        )}
      </Column>
      <EarnedBar earned={earned.net} expected={expected.net} />
      <Row gap="xs" spread wrap>
        <Text variant="caption" color="action">
          {t('pay.card.earned', { amount: earned.net })}
        </Text>
        <Text variant="caption" color="secondary">
          {t('pay.card.toCome', { amount: expected.net - earned.net })}
        </Text>
      </Row>
    </Card>
  );
}

/** The current period's expected net across stores. It opens Expected Pay. */
export function ExpectedPayCard() {
  return (
    <QueryView query={useExpectedPay()} cardCount={1}>
      {({ stores, total }) => <PaySummaryCard stores={stores} total={total} />}
    </QueryView>
  );
}

/** For a worker without a store. Renders nothing unless a former one has pay in the current period. */
export function FinalPayCard() {
  const pay = useExpectedPay().data;
  if (!pay?.total.expected.gross) return null;
  return <PaySummaryCard stores={pay.stores} total={pay.total} />;
}
