package apitest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections, so that a test can cause an outage without stopping a service.
type Proxy struct {
	// URL is the target's URL with the proxy's address.
	URL string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// NewProxy forwards to the host and port of targetURL until the test ends.
func NewProxy(t *testing.T, targetURL string) *Proxy {
	t.Helper()
	address, err := url.Parse(targetURL)
	require.NoError(t, err)
	targetHost := address.Host
	proxy := &Proxy{}
	address.Host = listen(t, func(client net.Conn) { proxy.forward(client, targetHost) })
	proxy.URL = address.String()
	t.Cleanup(func() { proxy.SetDown(true) })
	return proxy
}

// SetDown starts or ends an outage. Open connections are closed, and so is each new one while down.
func (p *Proxy) SetDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *Proxy) forward(client net.Conn, targetHost string) {
	if !p.addConnection(client) {
		return
	}
	target, err := net.Dial("tcp", targetHost)
	if err != nil {
		return
	}
	go func() {
		_, _ = io.Copy(target, client)
		_ = target.Close()
	}()
	_, _ = io.Copy(client, target)
}

func (p *Proxy) addConnection(client net.Conn) (isAccepted bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	return !p.isDown
}

// listen serves connections on a free loopback port until the test ends, and returns the address.
func listen(t *testing.T, serve func(net.Conn)) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go func() {
				serve(connection)
				_ = connection.Close()
			}()
		}
	}()
	return listener.Addr().String()
}
