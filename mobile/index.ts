import { registerRootComponent } from "expo";
import { edition } from "kvarter-edition";
import { App } from "@/app/app";
import { provideServices } from "@/services/services";

provideServices(edition);
registerRootComponent(App);
