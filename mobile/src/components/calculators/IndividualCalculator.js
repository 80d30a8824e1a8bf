import { useState } from 'react';
import { useFormerStaff, useOwnMemberships, useStaff } from '../../api/staff';
import { appendSelect, CalculatorQueryPage } from './CalculatorQueryPage';
import { ManualForm, PrefilledForm } from './IndividualForm';
import { MembershipPicker } from './MembershipPicker';

function IndividualCalculator({
  kind,
  layout,
  memberships,
  initialMembership = memberships[0],
  onLoadMore,
}) {
  const [membershipId, setMembershipId] = useState(initialMembership?.id ?? null);
  const picker = memberships.length > 0 && (
    <MembershipPicker
      memberships={memberships}
      value={membershipId}
      onChange={setMembershipId}
      onLoadMore={onLoadMore}
    />
  );
  const formLayout = appendSelect(layout, picker);
  if (membershipId === null) return <ManualForm kind={kind} layout={formLayout} />;
  return (
    <PrefilledForm
      key={`${kind}:${membershipId}`}
      kind={kind}
      membershipId={membershipId}
      layout={formLayout}
    />
  );
}

/** Calculates from one of the worker's memberships, starting with the one at `storeId`. */
export function WorkerCalculator({ kind, storeId, layout }) {
  return (
    <CalculatorQueryPage layout={layout} query={useOwnMemberships()}>
      {({ items }) => (
        <IndividualCalculator
          kind={kind}
          layout={layout}
          memberships={items.map((membership) => ({ ...membership, name: membership.storeName }))}
          initialMembership={items.find((membership) => membership.storeId === storeId)}
        />
      )}
    </CalculatorQueryPage>
  );
}

/** Calculates for one of the store's current or former staff. */
export function StaffMemberCalculator({ kind, storeId, layout }) {
  const staff = useStaff(storeId);
  const formerStaff = useFormerStaff(storeId);
  return (
    <CalculatorQueryPage layout={layout} query={staff}>
      {({ items }) => (
        <IndividualCalculator
          kind={kind}
          layout={layout}
          memberships={[...items, ...(formerStaff.data?.items ?? [])]}
          onLoadMore={formerStaff.hasNextPage ? formerStaff.fetchNextPage : undefined}
        />
      )}
    </CalculatorQueryPage>
  );
}
