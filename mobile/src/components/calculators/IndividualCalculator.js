import { useState } from 'react';
import { useJobs } from '../../api/calculators';
import { useFormerStaff, useStaff } from '../../api/staff';
import { QueryView } from '../ui';
import { ManualForm, PrefilledForm } from './IndividualForm';
import { MembershipPicker } from './MembershipPicker';

function IndividualCalculator({
  kind,
  memberships,
  initialMembership = memberships[0],
  onLoadMore,
}) {
  const [membershipId, setMembershipId] = useState(initialMembership?.id ?? null);
  return (
    <>
      {memberships.length > 0 && (
        <MembershipPicker
          memberships={memberships}
          value={membershipId}
          onChange={setMembershipId}
          onLoadMore={onLoadMore}
        />
      )}
      {membershipId === null ? (
        <ManualForm kind={kind} />
      ) : (
        <PrefilledForm key={`${kind}:${membershipId}`} kind={kind} membershipId={membershipId} />
      )}
    </>
  );
}

/** Calculates from one of the worker's jobs, starting with the one at `storeId`. */
export function WorkerCalculator({ kind, storeId }) {
  return (
    <QueryView query={useJobs()}>
      {({ items }) => (
        <IndividualCalculator
          kind={kind}
          memberships={items.map((job) => ({ ...job, name: job.storeName }))}
          initialMembership={items.find((job) => job.storeId === storeId)}
        />
      )}
    </QueryView>
  );
}

/** Calculates for one of the store's current or former staff. */
export function StaffMemberCalculator({ kind, storeId }) {
  const staff = useStaff(storeId);
  const formerStaff = useFormerStaff(storeId);
  return (
    <QueryView query={staff}>
      {({ items }) => (
        <IndividualCalculator
          kind={kind}
          memberships={[...items, ...(formerStaff.data?.items ?? [])]}
          onLoadMore={formerStaff.hasNextPage ? formerStaff.fetchNextPage : undefined}
        />
      )}
    </QueryView>
  );
}
