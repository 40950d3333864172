import { router } from 'expo-router';

import type { ReferenceCategory } from '../domain/reference';

/** Goes to the previous screen, or to Citations when a deep link left none. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openArticle(articleId: string): void {
  router.navigate(`/article/${articleId}`);
}

export function openCategory(category: ReferenceCategory): void {
  router.navigate(`/category/${category}`);
}
