import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../constants/theme';
import { Column, Icon, ListRow } from '../ui';
import { METHOD_ICONS } from './methodIcons';

const STATUS_TONES = { waiting: 'neutral', running: 'action', passed: 'good', failed: 'bad' };

function StepIndicator({ status }) {
  const colors = useColors();
  if (status === 'waiting') return null;
  if (status === 'running') return <ActivityIndicator aria-hidden color={colors.action} />;
  return (
    <Icon
      name={status === 'passed' ? 'checkmark-circle' : 'close-circle'}
      color={STATUS_TONES[status]}
    />
  );
}

/** One row per method, with its progress or the reason why it failed. */
export function CheckSteps({ methods, steps }) {
  const { t } = useTranslation();
  return (
    <Column aria-live="polite">
      {methods.map((method) => {
        const { status = 'waiting', message } = steps[method] ?? {};
        return (
          <ListRow
            key={method}
            icon={METHOD_ICONS[method]}
            tone={STATUS_TONES[status]}
            title={t(`common.method.${method}`)}
            detail={message ?? t(`checks.step.${status}`)}
            trailing={<StepIndicator status={status} />}
          />
        );
      })}
    </Column>
  );
}
