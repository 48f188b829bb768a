import "./preview.css";
import { registerRootComponent } from "expo";
import { AppRoot } from "@/app-root";
import { browserPlatform } from "./platform/browser-platform";
import { startFileServer } from "./platform/file-store";

void startFileServer().then(() => registerRootComponent(() => <AppRoot platform={browserPlatform} />));
