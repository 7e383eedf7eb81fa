import { skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { v4 as generateUuid } from 'uuid';
import { useServices } from '../../hooks/useServices.js';
import { useDrafts } from './drafts.js';
import { useUserData } from './session.js';
import { useIsOnline } from './syncStatus.js';

// A draft photo is `{ id, localUri, url }`, where `url` is null until it is uploaded.

function getProgressQueryKey(photoId) {
  return ['photoUploadProgress', photoId];
}

/** Returns the uploaded fraction of a draft photo, from 0 to 1. */
export function useUploadProgress(photoId) {
  return (
    useQuery({ queryKey: getProgressQueryKey(photoId), queryFn: skipToken })
      .data ?? 0
  );
}

export function getUnattachedPhotos(photos, qcRecord) {
  return photos.filter(photo => !qcRecord.photoUrls.includes(photo.url));
}

/**
 * The photos taken for a QC record, kept on the phone until the server's record refers to them.
 * An upload continues after its screen closes. Each of `photos` also has `isUploading` and `error`.
 */
export function useDraftPhotos(qcRecordId) {
  const { mediaStore, crashReporter } = useServices();
  const { queryClient } = useUserData();
  const isOnline = useIsOnline();
  const { draftsById, getDraft, setDraft } = useDrafts('qcPhotos');
  const getPhotos = () => getDraft(qcRecordId) ?? [];
  const setPhotos = photos =>
    setDraft(qcRecordId, photos.length > 0 ? photos : undefined);

  // A failure leaves only an unreferenced file on the server, which the user cannot act on.
  function deleteUpload(url) {
    mediaStore.remove(url).catch(error => crashReporter.reportError(error));
  }

  async function uploadPhoto({ id, localUri }) {
    const onProgress = progress =>
      queryClient.setQueryData(getProgressQueryKey(id), progress);
    onProgress(0);
    const { url } = await mediaStore.upload(localUri, 'qc', { onProgress });
    if (getPhotos().some(photo => photo.id === id)) {
      setPhotos(
        getPhotos().map(photo => (photo.id === id ? { ...photo, url } : photo)),
      );
    } else {
      deleteUpload(url);
    }
    return url;
  }

  // As a query, a running upload is shared between callers and screens.
  const createUploadQuery = photo => ({
    queryKey: ['photoUpload', photo.id],
    queryFn: () => uploadPhoto(photo),
    enabled: false,
  });
  const storedPhotos = draftsById[qcRecordId] ?? [];
  const uploads = useQueries({ queries: storedPhotos.map(createUploadQuery) });

  return {
    photos: storedPhotos.map((photo, photoIndex) => ({
      ...photo,
      isUploading: uploads[photoIndex].isFetching,
      error: uploads[photoIndex].error,
    })),

    getUploadedUrls: () =>
      getPhotos()
        .map(photo => photo.url)
        .filter(Boolean),

    addPhoto(localUri) {
      setPhotos([...getPhotos(), { id: generateUuid(), localUri, url: null }]);
    },

    /** Uploads one photo at a time, which suits a slow link. A failure becomes the photo's `error`. */
    async uploadPhotos() {
      if (!isOnline) {
        return;
      }
      for (const photo of getPhotos().filter(({ url }) => !url)) {
        await queryClient.prefetchQuery(createUploadQuery(photo));
      }
    },

    removePhoto({ id, url }) {
      setPhotos(getPhotos().filter(photo => photo.id !== id));
      if (url) {
        deleteUpload(url);
      }
    },

    releaseAttachedPhotos(qcRecord) {
      setPhotos(getUnattachedPhotos(getPhotos(), qcRecord));
    },
  };
}
