import { customType, datetime, type MySqlDateTimeBuilderInitial } from "drizzle-orm/mysql-core";

export const uuid = customType<{ data: string }>({
  dataType: () => "char(36) character set ascii collate ascii_bin",
});

/** Compared byte for byte: the default collation treats `rené` and `rene` as equal. */
export const binaryVarchar = customType<{
  data: string;
  config: { length: number };
  configRequired: true;
}>({
  dataType: ({ length }) => `varchar(${length}) character set utf8mb4 collate utf8mb4_bin`,
});

/** The pool sets `jsonStrings`, so MySQL and MariaDB both return this column as text. */
export const jsonArray = customType<{ data: unknown[]; driverData: string }>({
  dataType: () => "json",
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (text) => JSON.parse(text) as unknown[],
});

/** A UTC timestamp with millisecond precision. */
export const instant = (): MySqlDateTimeBuilderInitial<""> => datetime({ fsp: 3 });
