import {ApiError} from '@/api/ApiError';
import type {PropertyUpdate} from '@/api/types';
import {gateCodesAtom} from '@/atoms/cache';
import {hasRefreshFailedAtom} from '@/atoms/syncStatus';
import type {AppRuntime} from '@/runtime';
import type {ImagePicker, LocalImage} from '@/services/ImagePicker';

import {
  buildPropertyUpdate,
  type PropertyFormValues,
} from './propertyFormValues';

/** The version of the gate code that the API saves with a new property. */
const INITIAL_GATE_CODE_VERSION = 1;

export type SaveStep = 'uploadingImage' | 'savingRecord';

export type PropertySaver = (
  values: PropertyFormValues,
  onStep: (step: SaveStep) => void,
) => Promise<void>;

interface PropertySaverOptions {
  propertyId: string;
  isNew: boolean;
  runtime: Pick<AppRuntime, 'api' | 'store' | 'sync'>;
  imagePicker: ImagePicker;
}

/** Returns the function that saves one property. A retry repeats no upload and creates no duplicate. */
export function createPropertySaver({
  propertyId,
  isNew,
  runtime: {api, store, sync},
  imagePicker,
}: PropertySaverOptions): PropertySaver {
  const uploadedPathsByUri = new Map<string, string>();
  const sentGateCodes = new Set<string>();

  async function uploadImageOnce(image: LocalImage): Promise<string> {
    const mapImagePath =
      uploadedPathsByUri.get(image.uri) ??
      (await api.uploadImage(await imagePicker.createUploadPart(image)));
    uploadedPathsByUri.set(image.uri, mapImagePath);
    return mapImagePath;
  }

  async function sendRecord(
    fields: PropertyUpdate,
    gateCode: string,
  ): Promise<void> {
    try {
      if (isNew) {
        sentGateCodes.add(gateCode);
        await api.createProperty({...fields, id: propertyId, gateCode});
      } else {
        await api.updateProperty(propertyId, fields);
      }
    } catch (error) {
      if (error instanceof ApiError && error.field === 'mapImagePath') {
        // The API prunes uploads that no property refers to.
        uploadedPathsByUri.clear();
      }
      throw error;
    }
  }

  /** An attempt whose response was lost may have saved another code, which a repeated POST leaves in place. */
  function correctGateCode(gateCode: string): void {
    const hasSentOtherCode = [...sentGateCodes].some(
      code => code !== '' && code !== gateCode,
    );
    const cachedCode = store.get(gateCodesAtom)[propertyId]?.code ?? '';
    const isCodeConfirmed =
      !store.get(hasRefreshFailedAtom) && cachedCode === gateCode;
    if (hasSentOtherCode && !isCodeConfirmed) {
      sync.enqueueEdit({
        propertyId,
        newCode: gateCode,
        baseVersion: INITIAL_GATE_CODE_VERSION,
      });
    }
  }

  return async function saveProperty(values, onStep) {
    const fields = buildPropertyUpdate(values);
    const gateCode = values.gateCode.trim();
    if (values.pickedImage !== null) {
      onStep('uploadingImage');
      fields.mapImagePath = await uploadImageOnce(values.pickedImage);
    }
    onStep('savingRecord');
    await sendRecord(fields, gateCode);
    await sync.refreshCache();
    correctGateCode(gateCode);
  };
}
