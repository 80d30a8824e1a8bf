import { MINUTE_MS } from '@dangbeon/rules/time.js';
import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, RADIUS, SHADOW, SIZE } from '../../constants/theme';
import { Icon, Touchable } from '../ui';
import { CheckSheet } from './CheckSheet';
import { isDutyActive, toCheckRequest, useDuties } from './useDuties';

/** Earlier in the shift, a stray tap on the tab bar must not check the worker out. */
const CHECK_OUT_LEAD_MS = 10 * MINUTE_MS;

function isCheckExpected({ status, shifts }, now) {
  if (status === 'due') return true;
  return shifts.length > 0 && now >= shifts.at(-1).endAt - CHECK_OUT_LEAD_MS;
}

/** The tab bar's disc: performs the one check that is expected now, or else opens the choices. */
export function CheckButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const linkTo = useLinkTo();
  const duties = useDuties().filter(isDutyActive);
  const [request, setRequest] = useState(null);

  function handlePress() {
    if (duties.length === 1 && isCheckExpected(duties[0], Date.now()))
      setRequest(toCheckRequest(duties[0]));
    else linkTo('/check');
  }

  return (
    <>
      <Touchable aria-label={t('common.tabs.check')} onPress={handlePress} style={styles.disc}>
        <Icon name="finger-print" size={28} color="onFill" />
      </Touchable>
      {request && <CheckSheet request={request} onClose={() => setRequest(null)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    position: 'absolute',
    top: -14,
    alignSelf: 'center',
    width: SIZE.checkButton,
    height: SIZE.checkButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 4,
    borderColor: colors.white,
    backgroundColor: colors.goodSolid,
    boxShadow: SHADOW.raised,
  },
}));
