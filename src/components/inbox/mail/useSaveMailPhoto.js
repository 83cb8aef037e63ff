import {
  useDeleteMailPhoto,
  useUploadMailPhoto,
} from '../../../api/inbox/deskMailNotices';
import { runWrite } from '../../../hooks/useWrite';

/** The photo is a write of its own, so its failure loses no notice. A null `photo` deletes the stored one. */
export function useSaveMailPhoto() {
  const uploadPhoto = useUploadMailPhoto();
  const deletePhoto = useDeleteMailPhoto();
  return ({ notice, member, photo }) =>
    runWrite({
      title: `Save photo of the mail for ${member.name}`,
      send: () =>
        photo
          ? uploadPhoto.mutateAsync({ noticeId: notice.id, photo })
          : deletePhoto.mutateAsync(notice.photoUrl),
    });
}
