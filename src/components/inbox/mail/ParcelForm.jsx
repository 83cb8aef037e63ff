import { useState } from 'react';
import { z } from 'zod/v3';
import { useCenter } from '../../../api/dashboards/home';
import { useForwardParcel } from '../../../api/inbox/deskMailNotices';
import { useApiForm } from '../../../hooks/useApiForm';
import { useFormField } from '../../../hooks/useFormField';
import { formatDate } from '../../../lib/dates';
import { formatMoney } from '../../../lib/money';
import { formatCount, getFirstName, joinDetails } from '../../../lib/text';
import { amountSchema } from '../../../lib/validation';
import FormScreen from '../../layout/FormScreen';
import Field from '../../ui/Field';
import NoteBox from '../../ui/NoteBox';
import RowGroup from '../../ui/RowGroup';
import SwitchRow from '../../ui/SwitchRow';
import TextField from '../../ui/TextField';
import NotificationsOffCallout from '../NotificationsOffCallout';
import { useIsNotifiable } from '../useIsNotifiable';
import { MAIL_ACTIONS, MAIL_TYPES, describeSender } from './mailLabels';
import TrackingNumberField, { trackingFormSchema } from './TrackingNumberField';

const schema = trackingFormSchema.extend({
  noticeIds: z.array(z.string()).min(1, 'Choose at least one item'),
  postage: z.preprocess(
    text => text.trim() || null,
    amountSchema
      .refine(text => Number(text) > 0, 'Must be above 0, or empty')
      .nullable(),
  ),
});

/** Forwards `notice`, with those of the member's `waitingNotices` that go to the same address. */
export default function ParcelForm({ notice, waitingNotices }) {
  // Staff pack and address the parcel from these copies. The server refuses it if a request changes meanwhile.
  const [{ member, forwardAddress }] = useState(notice);
  const requestedNotices = waitingNotices.filter(
    other =>
      other.requestedAction === 'forward' &&
      other.forwardAddress === forwardAddress,
  );
  const [notices] = useState(() => [
    notice,
    ...requestedNotices.filter(({ id }) => id !== notice.id),
  ]);
  const { currency } = useCenter();
  const forwardParcel = useForwardParcel();
  const isNotifiable = useIsNotifiable(member.id);
  const form = useApiForm({
    schema,
    defaultValues: {
      noticeIds: notices.map(({ id }) => id),
      trackingNumber: '',
      postage: '',
    },
    onSubmit: markForwarded,
  });

  async function markForwarded({ noticeIds, trackingNumber, postage }) {
    await forwardParcel.mutateAsync({
      recipientId: member.id,
      noticeIds,
      forwardAddress,
      trackingNumber,
      postage,
    });
    return joinDetails(
      `${formatCount(noticeIds.length, 'item')} forwarded`,
      postage && `${formatMoney(postage, currency)} postage`,
    );
  }

  return (
    <FormScreen
      form={form}
      submitTitle={
        isNotifiable ? `Save and notify ${getFirstName(member.name)}` : 'Save'
      }
    >
      <NoteBox
        icon={MAIL_ACTIONS.forward.icon}
        label={`To ${member.name}`}
        text={forwardAddress}
      />
      <NotificationsOffCallout member={member} />
      {notices.length > 1 && (
        <ContentsField
          notices={notices}
          requestedIds={requestedNotices.map(({ id }) => id)}
        />
      )}
      <TrackingNumberField nextField="postage" />
      <TextField
        name="postage"
        label={`Postage in ${currency}`}
        optional
        placeholder="0.00"
        hint={`Goes on the next invoice of ${member.company}, before tax.`}
        inputMode="decimal"
      />
    </FormScreen>
  );
}

/** `requestedIds` are those of `notices` that should still go to the parcel's address. */
function ContentsField({ notices, requestedIds }) {
  const { field, fieldState } = useFormField(
    'noticeIds',
    'In this parcel',
    ids => formatCount(ids.length, 'item'),
  );
  const selectedIds = field.value;
  return (
    <Field
      label={`In this parcel: ${selectedIds.length} of ${notices.length}`}
      error={fieldState.error}
    >
      <RowGroup>
        {notices.map(notice => (
          <SwitchRow
            key={notice.id}
            title={describeSender(notice)}
            subtitle={joinDetails(
              MAIL_TYPES[notice.type].label,
              formatDate(notice.receivedAt),
              !requestedIds.includes(notice.id) && 'No longer requested',
            )}
            value={selectedIds.includes(notice.id)}
            onChange={isOn =>
              field.onChange(
                isOn
                  ? [...selectedIds, notice.id]
                  : selectedIds.filter(id => id !== notice.id),
              )
            }
          />
        ))}
      </RowGroup>
    </Field>
  );
}
