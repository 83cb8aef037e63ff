import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import BottomSheet from '../../ui/BottomSheet';
import CancelBookingDialog from '../CancelBookingDialog';
import EndBookingDialog from '../EndBookingDialog';
import ExtendOptions from '../ExtendOptions';
import DeskBookingMenu from './DeskBookingMenu';
import UnblockRoomDialog from './UnblockRoomDialog';

/** The sheet and dialogs that a tap on a booking or a block opens on Desk. Open while mounted. */
export default function DeskBookingActions({
  booking,
  member = booking.member,
  onClose,
}) {
  const navigation = useNavigation();
  const moveParams = { isDesk: true, returnRouteName: useRoute().name };
  const [step, setStep] = useState('menu');
  const dialogProps = { booking, member, onClose };

  function openMove() {
    onClose();
    navigation.navigate('MoveBooking', {
      ...moveParams,
      bookingId: booking.id,
    });
  }

  if (booking.status === 'blocked')
    return <UnblockRoomDialog block={booking} onClose={onClose} />;
  if (step === 'cancel') return <CancelBookingDialog {...dialogProps} />;
  if (step === 'end') return <EndBookingDialog {...dialogProps} />;
  // One sheet for both steps, because iOS cannot present a modal while it dismisses another.
  return (
    <BottomSheet
      title={step === 'extend' ? 'Extend booking' : 'Booking'}
      visible
      onClose={onClose}
    >
      {step === 'extend' ? (
        <ExtendOptions
          booking={booking}
          moveParams={moveParams}
          onClose={onClose}
        />
      ) : (
        <DeskBookingMenu
          booking={booking}
          member={member}
          onMove={openMove}
          onExtend={() => setStep('extend')}
          onEnd={() => setStep('end')}
          onCancel={() => setStep('cancel')}
        />
      )}
    </BottomSheet>
  );
}
