FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY cmd cmd
COPY internal internal
COPY migrations migrations
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /earsheet-server ./cmd/earsheet-server

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /earsheet-server /earsheet-server
EXPOSE 8080
ENTRYPOINT ["/earsheet-server"]
