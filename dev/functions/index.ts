import { initializeApp } from "firebase-admin/app";

import { createFunctions } from "@/functions/createFunctions";

import { closeConnectionsAfterEachRequest } from "./closeConnections";
import { createDevDependencies } from "./createDevDependencies";

closeConnectionsAfterEachRequest();

export = createFunctions(createDevDependencies(initializeApp()));
