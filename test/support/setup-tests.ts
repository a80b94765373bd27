import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";

beforeEach(() => AsyncStorage.clear());
beforeEach(() => onlineManager.setOnline(true));
