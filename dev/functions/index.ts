import { initializeApp } from "firebase-admin/app";

import { createFunctions } from "@/functions/createFunctions";

import { createDevDependencies } from "./createDevDependencies";

export = createFunctions(createDevDependencies(initializeApp()));
