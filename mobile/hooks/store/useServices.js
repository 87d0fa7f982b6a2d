import { useContext } from 'react';
import { useStore } from 'zustand';
import { AppServicesContext, KitchenServicesContext } from '@/contexts/ServicesContext';

export function useAppServices() {
  return useContext(AppServicesContext);
}

/** Available while an owner is signed in. */
export function useKitchenServices() {
  return useContext(KitchenServicesContext);
}

export function useAdapters() {
  return useAppServices().adapters;
}

/** Undefined while nobody is signed in. */
export function useKitchenId() {
  return useStore(useAppServices().sessionStore, (state) => state.session?.kitchenId);
}

/** The owner's user id, which is also the id of the owner's staff record. */
export function useOwnerUserId() {
  return useStore(useAppServices().sessionStore, (state) => state.session?.userId);
}

export function usePreference(name) {
  return useStore(useAppServices().preferenceStore, (state) => state[name]);
}
