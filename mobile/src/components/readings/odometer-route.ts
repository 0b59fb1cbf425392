import { router } from 'expo-router';

export const openOdometerForm = (assetId: string) => router.push(`/asset/${assetId}/odometer`);
