import { version } from "react-native-bluetooth-classic/package.json"

export const PATCH = `patches/react-native-bluetooth-classic+${version}.patch`
