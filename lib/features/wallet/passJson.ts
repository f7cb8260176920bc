import { z } from 'zod';

import { ImportError } from '@/lib/features/drafts/importError';
import { walletPassSchema, type WalletPass } from '@/lib/features/pages/walletPass';

import { parseLenientJson } from './lenientJson';

// The keys of `pass.json` that the app uses. The web service and its token are not among them. A
// value of the wrong type counts as missing, because issuers write null and numbers for any of them.

const MAX_LIST_LENGTH = 100;

function createOptionalSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

/**
 * Returns a schema that keeps the elements matching `elementSchema`, and accepts one without an
 * array.
 */
function createListSchema<Element>(elementSchema: z.ZodType<Element>): z.ZodType<Element[]> {
  return z
    .unknown()
    .optional()
    .transform((list) =>
      [list]
        .flat()
        .slice(0, MAX_LIST_LENGTH)
        .flatMap((element) => elementSchema.safeParse(element).data ?? []),
    );
}

const textSchema = createOptionalSchema(z.union([z.string(), z.number().transform(String)]));
const flagSchema = z
  .unknown()
  .optional()
  .transform((value) => value === true || value === 'true' || value === 1);

const semanticsSchema = z.object({
  airlineCode: textSchema,
  flightCode: textSchema,
  flightNumber: textSchema,
  vehicleNumber: textSchema,
  departureAirportCode: textSchema,
  destinationAirportCode: textSchema,
  departureStationName: textSchema,
  destinationStationName: textSchema,
  departureGate: textSchema,
  departureLocationTimeZone: textSchema,
  destinationLocationTimeZone: textSchema,
  currentBoardingDate: textSchema,
  originalBoardingDate: textSchema,
  currentDepartureDate: textSchema,
  originalDepartureDate: textSchema,
  passengerName: createOptionalSchema(z.object({ givenName: textSchema, familyName: textSchema })),
  seats: createOptionalSchema(z.array(z.object({ seatRow: textSchema, seatNumber: textSchema }))),
  eventName: textSchema,
  eventStartDate: textSchema,
  eventEndDate: textSchema,
  eventStartDateInfo: createOptionalSchema(z.object({ date: textSchema, timeZone: textSchema })),
});

const fieldSchema = z.object({
  key: textSchema,
  label: textSchema,
  value: createOptionalSchema(z.union([z.string(), z.number()])),
  attributedValue: textSchema,
  dateStyle: textSchema,
  timeStyle: textSchema,
  ignoresTimeZone: flagSchema,
  numberStyle: textSchema,
  currencyCode: textSchema,
  semantics: createOptionalSchema(semanticsSchema),
});

const fieldsSchema = createListSchema(fieldSchema);

const structureSchema = z.object({
  transitType: textSchema,
  headerFields: fieldsSchema,
  primaryFields: fieldsSchema,
  secondaryFields: fieldsSchema,
  auxiliaryFields: fieldsSchema,
  footerFields: fieldsSchema,
  additionalInfoFields: fieldsSchema,
  backFields: fieldsSchema,
});

const barcodesSchema = createListSchema(
  z.object({
    format: textSchema,
    message: textSchema,
    messageEncoding: textSchema,
    altText: textSchema,
  }),
);

const passSchema = z.object({
  organizationName: textSchema,
  description: textSchema,
  logoText: textSchema,
  backgroundColor: textSchema,
  foregroundColor: textSchema,
  labelColor: textSchema,
  barcodes: barcodesSchema,
  barcode: barcodesSchema,
  relevantDate: textSchema,
  relevantDates: createListSchema(
    z.object({
      date: textSchema,
      relevantDate: textSchema,
      startDate: textSchema,
      endDate: textSchema,
    }),
  ),
  expirationDate: textSchema,
  voided: flagSchema,
  semantics: createOptionalSchema(semanticsSchema),
  boardingPass: createOptionalSchema(structureSchema),
  eventTicket: createOptionalSchema(structureSchema),
  coupon: createOptionalSchema(structureSchema),
  storeCard: createOptionalSchema(structureSchema),
  generic: createOptionalSchema(structureSchema),
  posterGeneric: createOptionalSchema(structureSchema),
});

type Structure = z.infer<typeof structureSchema>;
export type FieldJson = z.infer<typeof fieldSchema>;
export type BarcodeJson = z.infer<typeof barcodesSchema>[number];

export interface PassJson extends Omit<z.infer<typeof passSchema>, 'semantics'> {
  style: WalletPass['style'];
  structure: Structure;
  /** The tags of the pass and of its fields. */
  semantics: z.infer<typeof semanticsSchema>;
}

function listFields({ transitType: _transitType, ...fieldLists }: Structure): FieldJson[] {
  return Object.values(fieldLists).flat();
}

/** Throws `ImportError` if `text` is not JSON, or has neither a style nor a code. */
export function parsePassJson(text: string): PassJson {
  let json;
  try {
    json = passSchema.parse(parseLenientJson(text));
  } catch {
    // The parser's message quotes the file's content, so it is not rethrown.
    throw new ImportError('invalidPass');
  }
  const pass = { ...json, generic: json.generic ?? json.posterGeneric };
  // Some generators write every style, and fill only one.
  const styles = walletPassSchema.shape.style.options.filter((name) => pass[name]);
  const style = styles.find((name) => pass[name] && listFields(pass[name]).length > 0) ?? styles[0];
  if (!style && pass.barcodes.length + pass.barcode.length === 0) {
    throw new ImportError('invalidPass');
  }
  const structure = (style && pass[style]) ?? structureSchema.parse({});
  const tagSets = [...listFields(structure), pass].map(({ semantics }) => semantics ?? {});
  const tags = tagSets.flatMap((tagSet) => Object.entries(tagSet)).filter(([, value]) => value);
  return { ...pass, style: style ?? 'generic', structure, semantics: Object.fromEntries(tags) };
}
