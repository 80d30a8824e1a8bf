import { modelName, osName } from 'expo-device';
import { joinDetails } from '../utils/joinDetails';
import { http } from './http';

/** Labels the session in the list of signed-in devices. */
export function getDeviceName() {
  return joinDetails([modelName, osName]).slice(0, 100);
}

export function requestSignInCode(email) {
  return http.post('/auth/codes', { email });
}

export function redeemSignInCode(email, code) {
  return http.post('/auth/sessions', { email, code, deviceName: getDeviceName() });
}

export function revokeCurrentSession() {
  return http.delete('/me/sessions/current');
}
