import { LANGUAGES } from '@dangbeon/locales';
import { useTranslation } from 'react-i18next';
import {
  Column,
  Icon,
  ListRow,
  Page,
  RowGroup,
  Scroll,
  Text,
  Touchable,
  useToast,
} from '../../components/ui';
import { useLanguage } from '../../store/LanguageProvider';
import { useAction } from '../../utils/useAction';

const SETTINGS = ['device', ...LANGUAGES];

export function LanguageScreen() {
  const { t } = useTranslation();
  const { setting: currentSetting, changeSetting } = useLanguage();
  const showToast = useToast();
  const { run: selectSetting } = useAction(changeSetting, (message) => showToast(message, 'bad'));
  const title = t('account.more.links.language');
  return (
    <Page title={title}>
      <Scroll>
        <Column role="radiogroup" aria-label={title}>
          <RowGroup>
            {SETTINGS.map((setting) => {
              const isSelected = setting === currentSetting;
              const mark = (
                <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={22} />
              );
              return (
                <Touchable
                  key={setting}
                  role="radio"
                  aria-checked={isSelected}
                  onPress={() => selectSetting(setting)}
                >
                  <ListRow title={t(`account.language.${setting}`)} trailing={mark} />
                </Touchable>
              );
            })}
          </RowGroup>
        </Column>
        <Text variant="caption" color="secondary">
          {t('account.language.hint')}
        </Text>
      </Scroll>
    </Page>
  );
}
