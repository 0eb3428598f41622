import type { Album } from '@keepsake/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useContext } from 'react';
import { AreasContext } from '../../navigation/areas-context';
import type { AlbumRight } from '../../navigation/types';
import { getClient } from '../../state/engine';

export function useAlbums(): UseQueryResult<Album[]> {
  return useQuery({ queryKey: ['library', 'albums'], queryFn: () => getClient().albums.list() });
}

/** Null once the album is gone, and without an id. */
export function useAlbum(id: string | null): UseQueryResult<Album | null> {
  return useQuery({
    queryKey: ['library', 'album', id],
    queryFn: async () => (id === null ? null : getClient().albums.get(id)),
  });
}

/** What to offer for an album. Only its owner renames or deletes it, and any area may withhold more. */
export function useAlbumRights(): (right: AlbumRight, album: Album) => boolean {
  const areas = useContext(AreasContext);
  return (right, album) =>
    !(right === 'manage' && album.access === 'received') &&
    !areas.some((area) => area.withholds?.(right, album));
}
