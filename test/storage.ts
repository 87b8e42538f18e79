import AsyncStorage from '@react-native-async-storage/async-storage';

/** All AsyncStorage values as one string, for checking what the phone keeps unencrypted. */
export async function readAsyncStorage(): Promise<string> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value).join('\n');
}
