import { z } from "zod";

const fieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});

const indexSchema = z.object({
  collectionGroup: z.string(),
  queryScope: z.string(),
  fields: z.array(fieldSchema),
});

const fieldOverrideSchema = z.object({
  collectionGroup: z.string(),
  fieldPath: z.string(),
  indexes: z.array(
    fieldSchema.omit({ fieldPath: true }).extend({ queryScope: z.string().default("COLLECTION") }),
  ),
});

export const indexFileSchema = z.object({
  indexes: z.array(indexSchema),
  fieldOverrides: z.array(fieldOverrideSchema),
});

export type Index = z.infer<typeof indexSchema>;
export type IndexFile = z.infer<typeof indexFileSchema>;

/** Every index ends with __name__, in the direction of its last ordered field unless the index says otherwise. */
function removeImplicitNameField(index: Index): Index {
  const [nameField, previousField] = [index.fields.at(-1), index.fields.at(-2)];
  const isImplicit =
    nameField?.fieldPath === "__name__" && nameField.order === (previousField?.order ?? "ASCENDING");
  return isImplicit ? { ...index, fields: index.fields.slice(0, -1) } : index;
}

function getIndexKey({ collectionGroup, queryScope, fields }: Index): string {
  const fieldKeys = fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath}:${order ?? arrayConfig}`);
  return [collectionGroup, queryScope, ...fieldKeys].join(" ");
}

function listDeclaredIndexes({ indexes, fieldOverrides }: IndexFile): Index[] {
  const singleFieldIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: modes }) =>
    modes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  );
  return [...indexes.map(removeImplicitNameField), ...singleFieldIndexes];
}

/** The entries that indexFile lacks, in its own format. An index of one field belongs in fieldOverrides. */
export function findMissingIndexes(usedIndexes: Index[], indexFile: IndexFile): IndexFile {
  const declaredKeys = new Set(listDeclaredIndexes(indexFile).map(getIndexKey));
  const missing = usedIndexes
    .map(removeImplicitNameField)
    .filter((index) => !declaredKeys.has(getIndexKey(index)));
  return {
    indexes: missing.filter(({ fields }) => fields.length > 1),
    fieldOverrides: missing
      .filter(({ fields }) => fields.length === 1)
      .flatMap(({ collectionGroup, queryScope, fields }) =>
        fields.map(({ fieldPath, ...mode }) => ({
          collectionGroup,
          fieldPath,
          indexes: [{ ...mode, queryScope }],
        })),
      ),
  };
}

export const indexUsageSchema = z
  .object({
    reports: z
      .array(z.object({ index: indexSchema.omit({ collectionGroup: true }).extend({ name: z.string() }) }))
      .default([]),
  })
  // A name has the form projects/<id>/databases/<id>/collectionGroups/<id>/indexes/_.
  .transform(({ reports }): Index[] =>
    reports.map(({ index: { name, ...index } }) => ({
      collectionGroup: name.split("/")[5] ?? name,
      ...index,
    })),
  );
