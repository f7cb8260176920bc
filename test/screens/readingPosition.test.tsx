import { act, renderHook } from '@testing-library/react-native';

import { useGalleryIndex } from '@/components/detail/pages/useGalleryIndex';
import { useReadingPosition } from '@/components/detail/useReadingPosition';

describe('the current page', () => {
  const createPages = (ids) => [...ids].map((id) => ({ id }));

  it.each([
    ['follows its page through a reorder', 'cabd', 0],
    ['follows its page when an earlier one is removed', 'bcd', 1],
    ['becomes the next page when it is removed with earlier ones', 'de', 0],
    ['becomes the last page when it is removed with all later ones', 'ab', 1],
  ])('%s', (_description, editedIds, expectedIndex) => {
    const { result, rerender } = renderHook((pages) => useReadingPosition(pages, 'c', false), {
      initialProps: createPages('abcde'),
    });

    rerender(createPages(editedIds));

    expect(result.current.pageIndex).toBe(expectedIndex);
  });

  it('stays at the start when another page is moved to the front', () => {
    const { result, rerender } = renderHook((pages) => useReadingPosition(pages, 'a', false), {
      initialProps: createPages('abc'),
    });

    rerender(createPages('cab'));

    expect(result.current.pageIndex).toBe(0);
  });

  it.each([
    ['follows a scroll of the visible text', false, 0],
    ['ignores a scroll of the covered text', true, 1],
  ])('%s', (_description, isTextCovered, expectedIndex) => {
    const pages = createPages('abc');
    const { result } = renderHook(() => useReadingPosition(pages, 'b', isTextCovered));

    act(() => result.current.setScrolledPage(0));

    expect(result.current.pageIndex).toBe(expectedIndex);
  });
});

describe('the gallery', () => {
  function renderGalleryIndex() {
    const galleryRef = { current: { setIndex: jest.fn() } };
    const onPageChange = jest.fn();
    const hook = renderHook((pageIndex) => useGalleryIndex(galleryRef, pageIndex, onPageChange), {
      initialProps: 0,
    });
    return { ...hook, setIndex: galleryRef.current.setIndex, onPageChange };
  }

  it('changes the page by a swipe', () => {
    const { result, onPageChange } = renderGalleryIndex();

    act(() => result.current(1));

    expect(onPageChange).toHaveBeenCalledWith(1);
  });

  it('does not revert the page when it reports a setIndex late', () => {
    const { result, rerender, setIndex, onPageChange } = renderGalleryIndex();
    rerender(5);
    rerender(6);

    act(() => result.current(5));

    expect(onPageChange).not.toHaveBeenCalled();
    expect(setIndex).toHaveBeenLastCalledWith(6);
  });
});
