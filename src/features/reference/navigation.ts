import { router } from 'expo-router';

import type { ReferenceCategory } from '../../domain/reference';

export function openArticle(articleId: string): void {
  router.navigate(`/article/${articleId}`);
}

export function openCategory(category: ReferenceCategory): void {
  router.navigate(`/category/${category}`);
}
