import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { showSuccessToast } from '../../../hooks/toasts';
import Screen from '../../layout/Screen';
import ScrollContent from '../../layout/ScrollContent';
import Button from '../../ui/Button';
import Callout from '../../ui/Callout';
import Field from '../../ui/Field';
import IconHeading from '../../ui/IconHeading';
import PhotoSourceButtons from '../../ui/PhotoSourceButtons';
import PhotoUploadError from './PhotoUploadError';

/** Replaces the mail form once the notice is saved and the `upload` of its photo has failed. */
export default function MailPhotoRetry({ upload }) {
  const navigation = useNavigation();

  function handleUploaded() {
    showSuccessToast('Photo added');
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <Button title="Continue without photo" onPress={navigation.goBack} />
      }
    >
      <ScrollContent>
        <IconHeading
          icon={Check}
          tone="success"
          title="The mail is saved"
          message="The member can already see it in their Inbox."
        />
        {upload.isPending && (
          <Callout tone="info" message="Uploading the photo…" />
        )}
        <PhotoUploadError upload={upload} onSuccess={handleUploaded} />
        <Field label="Use another photo">
          <PhotoSourceButtons
            requiresConnection
            disabled={upload.isPending}
            onPick={photo =>
              upload.mutate(
                { ...upload.variables, photo },
                { onSuccess: handleUploaded },
              )
            }
          />
        </Field>
      </ScrollContent>
    </Screen>
  );
}
