import { buildTopic } from '../../tests/fixtures';
import { createTestServer } from '../../tests/testServer';

describe('GET /v1/topics', () => {
  test("returns the provider's topics for K86.81", async () => {
    const { server, listTopics } = createTestServer();

    const response = await server.inject('/v1/topics?code=K86.81');

    expect(listTopics).toHaveBeenCalledWith('K86.81');
    expect(response.json()).toEqual([
      { title: 'Pancreas', url: 'https://library.example/pancreas.html', summary: 'A gland.' },
    ]);
  });

  test.each(['', '?code=E11.9', '?code=K86.81&code=E11.9'])(
    'responds 400 to the query %p',
    async (query) => {
      const { server, listTopics } = createTestServer();

      const response = await server.inject(`/v1/topics${query}`);

      expect(response.statusCode).toBe(400);
      expect(response.json().error.message).toContain('query.code');
      expect(listTopics).not.toHaveBeenCalled();
    },
  );

  test('responds 500 when the provider returns an http URL', async () => {
    const { server, listTopics } = createTestServer();
    listTopics.mockResolvedValue([buildTopic({ url: 'http://library.example/' })]);

    expect((await server.inject('/v1/topics?code=K86.81')).statusCode).toBe(500);
  });
});
