import * as v from 'valibot';

import { isLocalDate, type LocalDate } from '@/lib/dates/local-date';
import type { PeriodUnit } from '@/lib/dates/periods';
import { TRANSACTION_TYPES, type TransactionType } from '@/lib/transactions/transaction-type';

/** The period and filters of a transaction list, which are stored in its route's parameters. */
export interface ListParams {
  period: PeriodUnit;
  /** A day in the period. undefined follows today. */
  date?: LocalDate;
  type?: TransactionType;
  categoryIds: string[];
  tagIds: string[];
  includeArchived: boolean;
}

/** The props of a control that changes part of the parameters. */
export interface ListParamsProps {
  params: ListParams;
  onChange: (changes: Partial<ListParams>) => void;
}

export const CLEARED_FILTERS: Partial<ListParams> = {
  type: undefined,
  categoryIds: [],
  tagIds: [],
};

// Periods next to these dates still have four-digit years, which LocalDate requires.
const SUPPORTED_YEAR_PATTERN = /^[12]/;

const idListSchema = v.pipe(
  v.fallback(v.string(), ''),
  v.transform((text) => [...new Set(text.split(',').filter(Boolean))]),
);

const dateSchema = v.pipe(v.string(), v.regex(SUPPORTED_YEAR_PATTERN), v.check(isLocalDate));

const routeParamsSchema = v.object({
  period: v.fallback(v.picklist(['day', 'week', 'month', 'year']), 'month'),
  date: v.fallback(v.optional(dateSchema), undefined),
  type: v.fallback(v.optional(v.picklist(TRANSACTION_TYPES)), undefined),
  categories: v.optional(idListSchema, ''),
  tags: v.optional(idListSchema, ''),
  archived: v.fallback(v.optional(v.literal('1')), undefined),
});

/** Replaces each missing or invalid parameter with its default. */
export function parseListParams(routeParams: object): ListParams {
  const { categories, tags, archived, ...params } = v.parse(routeParamsSchema, routeParams);
  return { ...params, categoryIds: categories, tagIds: tags, includeArchived: archived === '1' };
}

/** Returns every key, because setParams merges and only undefined removes a parameter. */
export function serializeListParams(params: ListParams): Record<string, string | undefined> {
  return {
    period: params.period,
    date: params.date,
    type: params.type,
    categories: params.categoryIds.join(',') || undefined,
    tags: params.tagIds.join(',') || undefined,
    archived: params.includeArchived ? '1' : undefined,
  };
}

/** includeArchived is not a filter: it changes no total. */
export function hasFilters({ type, categoryIds, tagIds }: ListParams): boolean {
  return type !== undefined || categoryIds.length > 0 || tagIds.length > 0;
}
