import {ApiError, NetworkError} from '@/api/ApiError';
import type {ErrorCode} from '@/api/types';

export const MANAGER_OFFLINE_MESSAGE = 'Manager changes need a connection';

const UNUSABLE_IMAGE_MESSAGE =
  "This map image can't be used. Choose another one, or take a new photo.";

const API_ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  access_code_in_use: 'That code is already in use. Choose a different one.',
  invalid_image: UNUSABLE_IMAGE_MESSAGE,
  manager_required:
    'Only a manager can do this. Sign out, then unlock manager tools again.',
  not_found: 'Another manager has deleted this property.',
  outside_delivery_area: "The pin is outside your store's delivery area.",
  payload_too_large: UNUSABLE_IMAGE_MESSAGE,
  property_limit_reached:
    'Your store has reached its limit of properties. Delete one to add another.',
  too_many_attempts: 'Too many attempts from this network',
  unsupported_image_type: UNUSABLE_IMAGE_MESSAGE,
  wrong_manager_code: 'Manager code not recognised',
};

export function getManagerErrorMessage(error: Error): string {
  if (error instanceof NetworkError) {
    return MANAGER_OFFLINE_MESSAGE;
  }
  const message =
    error instanceof ApiError ? API_ERROR_MESSAGES[error.errorCode] : undefined;
  return message ?? "That didn't go through. Try again.";
}
