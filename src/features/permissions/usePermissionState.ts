import { useAppSelector } from '../redux/hooks';
import {
  getPermissionState,
  type Permission,
  type PermissionState,
} from './permissions';

export const usePermissionState = (permission: Permission): PermissionState =>
  useAppSelector(state => getPermissionState(state.status, permission));
