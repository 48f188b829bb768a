import "expo-router/testing-library";
import { Dimensions } from "react-native";

// expo-router/testing-library replaces Reanimated with a mock on which the bottom sheet does not run.
jest.dontMock("react-native-reanimated");
require("react-native-reanimated").setUpTests();

const phoneSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneSize, screen: phoneSize });
