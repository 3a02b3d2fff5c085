# Build from the repository's root: docker build -f relay-server/Dockerfile .

FROM node:22-alpine AS packages
WORKDIR /app
COPY package.json package-lock.json ./
COPY core/package.json core/
COPY relay-server/package.json relay-server/
RUN npm ci --workspace core --workspace relay-server --omit dev --ignore-scripts

FROM node:22-alpine
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787
COPY --from=packages /app /app
COPY core/src /app/core/src
COPY relay-server/src /app/relay-server/src
WORKDIR /app/relay-server
USER node
EXPOSE 8787
HEALTHCHECK --start-period=20s CMD wget -q -O /dev/null "http://127.0.0.1:$PORT/health"
# Waiting requests leave garbage that Node is slow to collect. These flags, which `npm start` has too,
# make it collect sooner. They set no ceiling on memory.
CMD ["node", "--heap-growing-percent=25", "--max-semi-space-size=8", "--import", "tsx", "src/index.ts"]
