import { z } from "zod";
import { splitWords } from "../../domain/text.ts";
import gazetteerJson from "./data/gazetteer.json" with { type: "json" };
import { localitySchema, type Locality } from "./schemas.ts";

/** One spelling of a locality. */
export interface LocalityName {
  /** The normalised words without separators, so that "Mvog-Mbi" equals "Mvogmbi". */
  key: string;
  wordCount: number;
  locality: Locality;
}

const rows = z.array(localitySchema.extend({ aliases: z.array(z.string()) })).parse(gazetteerJson);

export const LOCALITY_NAMES: LocalityName[] = rows.flatMap(({ aliases, ...locality }) =>
  [locality.neighbourhood ?? locality.town, ...aliases]
    .map(splitWords)
    .map((words) => ({ key: words.join(""), wordCount: words.length, locality })),
);

export const TOWNS: Pick<Locality, "town" | "region">[] = rows
  .filter((row) => row.neighbourhood === null)
  .map(({ town, region }) => ({ town, region }));
