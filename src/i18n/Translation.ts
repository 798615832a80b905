/** The keys of an English resource, with any text as values; a missing or extra key fails the type check. */
export type Translation<Resource> = {
  [Key in keyof Resource]: Resource[Key] extends string ? string : Translation<Resource[Key]>;
};
