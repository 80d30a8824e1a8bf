import { getAgeInYears } from '@dangbeon/rules/time.js';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../api/staff';
import { useStore } from '../../api/stores';
import { BackPayButton } from '../../components/payroll/BackPayButton';
import { EmploymentActions, LastDayNotice } from '../../components/staff/EmploymentActions';
import { CurrentTerms, TermHistory } from '../../components/staff/MembershipTerms';
import { useTenureLabel } from '../../components/staff/useTenureLabel';
import {
  Avatar,
  Column,
  Hero,
  HeroName,
  IconButton,
  Page,
  Pill,
  QueryPage,
  Row,
  Scroll,
} from '../../components/ui';
import { useToday } from '../../utils/useNow';

function MemberHero({ membership }) {
  const { t } = useTranslation();
  const today = useToday();
  const { name, photoUrl, birthDate, status } = membership;
  return (
    <Hero>
      <Row>
        <Avatar name={name} photoUrl={photoUrl} size={56} />
        <Column grow>
          <HeroName name={name} />
        </Column>
      </Row>
      <Row gap="sm" wrap>
        {status === 'ended' && <Pill tone="glass" label={t('staff.former')} />}
        <Pill tone="glass" icon="calendar" label={useTenureLabel(membership)} />
        {birthDate && (
          <Pill
            tone="glass"
            label={t('hiring.applications.age', { age: getAgeInYears(birthDate, today) })}
          />
        )}
      </Row>
    </Hero>
  );
}

function MembershipPage({ membership }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const store = useStore(membership.storeId).data;
  const chatButton = (
    <IconButton
      icon="chatbubble-outline"
      label={t('staff.member.message')}
      onPress={() => linkTo(`/chat/${membership.workerId}`)}
    />
  );
  return (
    <Page title={t('staff.member.title')} overline={store?.name} actions={chatButton}>
      <Scroll>
        <MemberHero membership={membership} />
        <LastDayNotice membership={membership} />
        <CurrentTerms membership={membership} />
        <TermHistory membership={membership} />
        {membership.status === 'ended' && <BackPayButton membership={membership} />}
        <EmploymentActions membership={membership} />
      </Scroll>
    </Page>
  );
}

export function MembershipScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryPage query={useMembership(route.params.membershipId)} title={t('staff.member.title')}>
      {(membership) => <MembershipPage membership={membership} />}
    </QueryPage>
  );
}
