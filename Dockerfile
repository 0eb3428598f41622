FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm run build && npm pack --pack-destination /tmp

FROM node:24-slim
RUN --mount=from=build,source=/tmp,target=/packed \
  npm install --global /packed/keepsake-*.tgz && npm cache clean --force \
  && install --directory --owner node --mode 700 /data
USER node
ENV KEEPSAKE_DATA=/data KEEPSAKE_HOST=0.0.0.0 KEEPSAKE_PORT=8080
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:8080/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["keepsake"]
CMD ["serve"]
