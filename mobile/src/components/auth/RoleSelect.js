import { useTranslation } from 'react-i18next';
import { createThemedStyles, RADIUS, SPACE } from '../../constants/theme';
import { Column, Icon, ListRow, Touchable } from '../ui';

const ROLE_ICONS = { owner: 'storefront', worker: 'person' };

export function RoleSelect({ label, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {Object.entries(ROLE_ICONS).map(([role, icon]) => (
        <Touchable
          key={role}
          role="radio"
          aria-checked={role === value}
          onPress={() => onChange(role)}
          style={[styles.option, role === value && styles.selected]}
        >
          <ListRow
            icon={icon}
            title={t(`common.role.${role}`)}
            detail={t(`auth.welcome.${role}Hint`)}
            trailing={
              <Icon name={role === value ? 'checkmark-circle' : 'ellipse-outline'} size={22} />
            }
          />
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.action },
}));
