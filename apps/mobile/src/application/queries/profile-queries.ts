import { useDatabaseMutation } from './use-database-mutation';
import { useDatabaseQuery } from './use-database-query';
import type { Profile } from '../../domain/profile';
import { findProfile, updateProfile } from '../../infrastructure/database/profile-repository';

export function useProfile() {
  return useDatabaseQuery({ key: ['profile'], tables: ['profile'], read: findProfile });
}

export function useUpdateProfile() {
  return useDatabaseMutation<Partial<Profile>>({ tables: ['profile'], write: updateProfile });
}
