import AsyncStorage from "@react-native-async-storage/async-storage";

beforeEach(() => AsyncStorage.clear());
