type SingularKey = `${string}_one`;

type TranslatedValue<Value> = Value extends string ? string : Translation<Value>;

/** The keys of the English `Source`. `_one` keys are optional, because Korean has only the `_other` plural form. */
export type Translation<Source> = {
  [Key in keyof Source as Exclude<Key, SingularKey>]: TranslatedValue<Source[Key]>;
} & {
  [Key in keyof Source as Extract<Key, SingularKey>]?: string;
};
