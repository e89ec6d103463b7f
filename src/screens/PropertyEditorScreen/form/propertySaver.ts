import {ApiError, NetworkError} from '@/api/ApiError';
import type {Property, PropertyUpdate} from '@/api/types';
import {gateCodesAtom, propertiesByIdAtom} from '@/atoms/cache';
import {hasRefreshFailedAtom} from '@/atoms/syncStatus';
import type {AppRuntime} from '@/runtime';
import type {ImagePicker, LocalImage} from '@/services/ImagePicker';

import {
  type FieldName,
  listChangedFields,
  mergeFields,
} from './propertyChanges';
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
  /** The record when the editor opened; null for a new property. */
  savedProperty: Property | null;
  runtime: Pick<AppRuntime, 'api' | 'store' | 'sync'>;
  imagePicker: ImagePicker;
}

/** Returns the function that saves one property. A retry repeats no upload and creates no duplicate. */
export function createPropertySaver({
  propertyId,
  savedProperty,
  runtime: {api, store, sync},
  imagePicker,
}: PropertySaverOptions): PropertySaver {
  const uploadedPathsByUri = new Map<string, string>();
  // An attempt whose response was lost may have been applied, so both sets span all attempts.
  const sentGateCodes = new Set<string>();
  const changedFieldNames = new Set<FieldName>();

  async function uploadImageOnce(image: LocalImage): Promise<string> {
    const mapImagePath =
      uploadedPathsByUri.get(image.uri) ??
      (await api.uploadImage(await imagePicker.createUploadPart(image)));
    uploadedPathsByUri.set(image.uri, mapImagePath);
    return mapImagePath;
  }

  /** PUT replaces the whole record, so untouched fields take the server's current values. */
  async function sendChanges(
    baseProperty: Property,
    fields: PropertyUpdate,
  ): Promise<void> {
    await sync.refreshCache();
    if (store.get(hasRefreshFailedAtom)) {
      throw new NetworkError(
        `The refresh before saving property ${propertyId} failed`,
      );
    }
    // For a deleted property, the API answers not_found.
    const latestProperty =
      store.get(propertiesByIdAtom)[propertyId] ?? baseProperty;
    listChangedFields(baseProperty, fields).forEach(name =>
      changedFieldNames.add(name),
    );
    await api.updateProperty(
      propertyId,
      mergeFields(latestProperty, fields, changedFieldNames),
    );
  }

  async function sendRecord(
    fields: PropertyUpdate,
    gateCode: string,
  ): Promise<void> {
    try {
      if (savedProperty === null) {
        sentGateCodes.add(gateCode);
        await api.createProperty({...fields, id: propertyId, gateCode});
      } else {
        await sendChanges(savedProperty, fields);
      }
    } catch (error) {
      if (error instanceof ApiError && error.field === 'mapImagePath') {
        // The API prunes uploads that no property refers to.
        uploadedPathsByUri.clear();
      }
      throw error;
    }
  }

  /** A repeated POST leaves the code of an earlier attempt in place. */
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
