import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

// It outlives a sign-out, so the next sign-in takes the device over even if that one was offline.
const STORAGE_KEY = "benestare.installationToken";

export async function getOrCreateInstallationToken(): Promise<string> {
  const storedToken = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedToken) return storedToken;
  const token = randomUUID();
  await AsyncStorage.setItem(STORAGE_KEY, token);
  return token;
}
