import { registerApp } from "@/app/registerApp";
import { createDeviceServices } from "@/platform/createDeviceServices";
import { readAppConfig } from "@/shared/config/appConfig";

registerApp(createDeviceServices(readAppConfig()));
