import { registerApp } from "@/app/registerApp";
import { createDeviceServices } from "@/platform/createDeviceServices";
import { createSentryCrashReporter } from "@/platform/sentryCrashReporter";
import { readAppConfig } from "@/shared/config/appConfig";

const { sentryDsn, ...addresses } = readAppConfig();

registerApp(createDeviceServices(addresses, createSentryCrashReporter(sentryDsn)));
